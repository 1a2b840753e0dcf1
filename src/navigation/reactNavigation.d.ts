import type { StackParamList } from './routes';

// Types the routes of `useNavigation` by declaration merging.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
