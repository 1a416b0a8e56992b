import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { ItemFilter } from '../gear/item-search';
import { useAccount } from '../store/account-context';
import type { TabStackParams } from '../types/navigation';

interface TabNavigation {
  /** Replaces the list's filter, so that nothing hides what the caller wants to show. */
  openGearList(filter?: Partial<ItemFilter>): void;
  openItem(itemId: string): void;
  openThread(threadId: string): void;
}

/** Opens a screen inside a tab from anywhere, with the tab's list beneath it. */
export function useTabNavigation(): TabNavigation {
  const navigation = useNavigation();
  const { gearListStore } = useAccount();

  return useMemo(() => {
    function openInTab(
      tab: 'GearTab' | 'InboxTab',
      target: NavigatorScreenParams<TabStackParams>,
    ): void {
      navigation.navigate(
        'Tabs',
        { screen: tab, params: target },
        { pop: true },
      );
    }
    return {
      openGearList(filter) {
        gearListStore.getState().resetFilter(filter);
        openInTab('GearTab', { screen: 'GearList', pop: true });
      },
      openItem: itemId =>
        openInTab('GearTab', {
          screen: 'ItemDetail',
          params: { itemId },
          initial: false,
          pop: true,
        }),
      openThread: threadId =>
        openInTab('InboxTab', {
          screen: 'Thread',
          params: { threadId },
          initial: false,
          pop: true,
        }),
    };
  }, [navigation, gearListStore]);
}
