import { ARTICLE_IDS_BY_SECTION, LEARN_SECTION_IDS } from '../../src/content/learn/articles';
import { test } from './sceneTest';

test.beforeEach(async ({ app, t }) => {
  await app.launch();
  await app.pressControl(t('common.tabs.learn'), 'tab');
});

test('sections', async ({ app }) => {
  await app.captureFullHeight('learn-sections');
});

for (const sectionId of LEARN_SECTION_IDS) {
  test(`articles on ${sectionId}`, async ({ app, t }) => {
    await app.pressCard(t(`learn.sections.${sectionId}.summary`));
    await app.captureFullHeight(`learn-${sectionId}`);
    for (const articleId of ARTICLE_IDS_BY_SECTION[sectionId]) {
      await app.pressCard(t(`articles.${articleId}.summary`));
      await app.captureFullHeight(`article-${articleId}`);
      await app.pressControl(t('common.back'));
    }
  });
}

test('glossary', async ({ app, t }) => {
  await app.pressCard(t('learn.glossary.title'));
  await app.captureScreen('glossary-terms');
  await app.fillField(t('learn.glossary.searchLabel'), 'rhubarb pie');
  await app.captureScreen('glossary-no-match');
  await app.fillField(t('learn.glossary.searchLabel'), t('glossary.acidity.term'));
  await app.captureScreen('glossary-search');
  await app.pressCard(t('glossary.acidity.summary'));
  await app.captureScreen('glossary-definition');
});
