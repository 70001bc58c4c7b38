import type { StackParamList } from './routes';

// Types every `useNavigation()` call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: StackParamList['Tabs'];
    }
  }
}
