import advice from './advice.json';
import articles from './articles.json';
import brewers from './brewers.json';
import common from './common.json';
import glossary from './glossary.json';
import home from './home.json';
import journal from './journal.json';
import learn from './learn.json';
import logBrew from './logBrew.json';
import recipeDetail from './recipeDetail.json';
import recipes from './recipes.json';
import settings from './settings.json';
import timer from './timer.json';

export const es = {
  advice,
  articles,
  brewers,
  common,
  glossary,
  home,
  journal,
  learn,
  logBrew,
  recipeDetail,
  recipes,
  settings,
  timer,
};
