import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EntryReviewFilters } from 'src/components/screens/admin/EntriesReview/filters';
import type { QuotationFilterValues } from 'src/components/screens/quotations/quotationFilters';
import type { Customer } from 'src/components/screens/quotations/QuoteBuilder/quoteValues';
import type { Entry } from 'src/networking/entries';
import type { FeedbackKind, FeedbackStatus } from 'src/networking/feedback';
import type { RemoteFile } from 'src/networking/files';
import type { PriceReview } from 'src/networking/quotations';
import type { ProductReference } from 'src/networking/stakeholders';
import type { LocalFile } from 'src/platform';
import type { DateRange } from 'src/utils/dates';

export type AuthParamList = {
  SignIn: undefined;
  ResetPassword: { email?: string } | undefined;
  RedeemInvite: { email?: string } | undefined;
};

export type TabParamList = {
  Admin: undefined;
  Home: undefined;
  Entries: undefined;
  Quotes: undefined;
  Locker: undefined;
  Feedback: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Account: undefined;
  ChangePassword: undefined;
  EntryDetail: { entryId: string };
  /** Without `entryId`, the form creates an entry. */
  EntryForm:
    | {
        entryId?: string;
        prefill?: Partial<Pick<Entry, 'type' | 'contactName' | 'company'>>;
        /** The entry whose follow-up is marked done on saving. */
        answeredEntryId?: string;
      }
    | undefined;
  /** The parameters are the initial filters. */
  EntriesReview: Partial<EntryReviewFilters> | undefined;
  Team: undefined;
  /** Without `userId`, the form invites a member. */
  MemberForm: { userId?: string } | undefined;
  FileViewer: { title: string; file: LocalFile | RemoteFile };
  LockerFileDetail: { fileId: string };
  LockerUpload: { file: LocalFile };
  LockerFileForm: { fileId: string };
  ShareForm: { fileId: string };
  ShareHistory: { storageId: string };
  Products: undefined;
  /** Without `productId`, the form creates a product. */
  ProductForm: { productId?: string } | undefined;
  ProductImport: undefined;
  Company: undefined;
  QuotationDetail: { quotationId: string };
  /** Without `quotationId`, the builder creates a draft, for `customer` if given. */
  QuoteBuilder:
    | { quotationId?: string; customer?: Customer; review?: PriceReview }
    | undefined;
  /** The parameters are the initial filters. */
  QuotesReview: Partial<QuotationFilterValues> | undefined;
  FollowUps: undefined;
  /** A tab for salespeople, and a pushed screen for managers. */
  Feedback: undefined;
  FeedbackDetail: { feedbackId: string };
  FeedbackForm: { feedbackId: string };
  /** The parameters are the initial filters. */
  FeedbackReview:
    | {
        status?: FeedbackStatus;
        kind?: FeedbackKind;
        productId?: string;
        ownerId?: string;
        dateRange?: DateRange;
      }
    | undefined;
  Stakeholders: undefined;
  /** Without `stakeholderId`, the form creates one, with `product` selected. */
  StakeholderForm:
    | { stakeholderId?: string; product?: ProductReference }
    | undefined;
  TeamMap: undefined;
  Customer: { name: string };
};

type StackParamList = AuthParamList & MainParamList;

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
