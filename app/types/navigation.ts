import type { CheckResult, PublicFlag } from '@kitwarden/contract/flags';
import type { ItemFields } from '@kitwarden/contract/item-fields';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Values that a new item starts with. */
export interface ItemDraft {
  fields: Partial<ItemFields>;
  /** The values come from a photo's metadata, so the user must verify them. */
  isFromPhoto?: boolean;
  /** The lens in the same photo, which is offered once this item is saved. */
  lensFields?: Partial<ItemFields>;
}

/** The screens in the stacks of the tabs. */
export type TabStackParams = {
  GearList: undefined;
  ItemDetail: { itemId: string };
  SerialCheck: undefined;
  CheckResult: { serial: string; result: CheckResult; checkedAt: string };
  Inbox: undefined;
  /** From a check result it takes the flag, whose thread may not exist yet. */
  Thread: { threadId: string } | PublicFlag;
};

export type TabParams = {
  GearTab: NavigatorScreenParams<TabStackParams> | undefined;
  CheckTab: undefined;
  InboxTab: NavigatorScreenParams<TabStackParams> | undefined;
  SettingsTab: undefined;
};

/** Every screen that a stack can show. */
export type StackParams = TabStackParams & {
  SignIn: undefined;
  Alias: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ItemEditor: { itemId?: string; draft?: ItemDraft };
  ItemHistory: { itemId: string };
  Photo: { itemId: string; photoIndex: number };
  Document: { itemId: string; documentId: string };
  Overview: undefined;
  Import: undefined;
  Transfer: { itemId: string };
  TransferAccept: undefined;
  SyncQueue: undefined;
  DeletedItems: undefined;
  ArchivedItems: undefined;
  ArchivedItem: { itemId: string };
  BlockedUsers: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
