import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ArticleId, LearnSectionId } from '../content/learn/articles';
import type { RecipeId } from '../content/recipes';
import type { BrewerId } from '../domain/recipe';

export type TabParamList = {
  Home: undefined;
  /** `date` is the selected day; the default is today. */
  Journal: { date?: string } | undefined;
  Learn: undefined;
};

export type LogBrewParams =
  { mode: 'timer' } | { mode: 'backfill'; date: string } | { mode: 'edit'; entryId: string };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RecipeList: { brewerId: BrewerId };
  /** `entryId` names the entry whose dose, ratio and temperature are preset. */
  RecipeDetail: { recipeId: RecipeId; entryId?: string };
  BrewTimer: undefined;
  LogBrew: LogBrewParams;
  BrewDetail: { entryId: string };
  JournalSearch: undefined;
  BeanBrews: { beanName: string };
  LearnSection: { sectionId: LearnSectionId };
  Article: { articleId: ArticleId };
  Glossary: undefined;
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
