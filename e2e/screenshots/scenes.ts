import type { AccountName } from './accounts';
import {
  chooseFile,
  enterSearch,
  fillForm,
  forceError,
  goOffline,
  openTab,
  pressRole,
  type Step,
  waitForText,
} from './steps';

/** Each name with the steps that lead to it from the start of the app. */
export type Scenes = Record<string, Step[]>;

const ENTRIES = [openTab('Entries')];
const ENTRY = [...ENTRIES, /Whitfield|Moreau|Bell/];
const QUOTES = [openTab('Quotes')];
const QUOTE = [...QUOTES, /Sent · Opened/];
const DRAFT = [...QUOTES, /Draft/];
const LOCKER = [openTab('Locker')];
const UPLOAD_FORM = [
  ...LOCKER,
  'Upload',
  chooseFile('Files', 'dev/seed/locker_files/price-list.pdf'),
  waitForText('Upload to locker'),
];
const FILE = [...LOCKER, /^Trade price list/];
const FEEDBACK = [openTab('Feedback')];
const MY_FEEDBACK = [...FEEDBACK, openTab('My feedback')];
const FEEDBACK_REVIEW = ['More', /Feedback review/];
const PRODUCTS = ['More', /Products/];
const STAKEHOLDERS = ['More', /Stakeholders/];
const COMPANY = ['More', /Company/];

export const SIGNED_OUT_SCENES: Scenes = {
  'sign-in': [],
  'sign-in-invalid': ['Sign in'],
  'sign-in-refused': [
    fillForm({ 'Work e-mail': 'nobody@company.example', Password: 'wrong' }),
    'Sign in',
    page => page.getByRole('alert').waitFor(),
  ],
  'reset-password': ['Forgot password?'],
  'reset-password-code': ['Forgot password?', 'I already have a code'],
  'redeem-invite': ['Use your invite code'],
};

const SALESPERSON_LISTS: Scenes = {
  home: [],
  entries: ENTRIES,
  quotes: QUOTES,
  locker: LOCKER,
  'my-feedback': MY_FEEDBACK,
};

const MANAGER_LISTS: Scenes = {
  dashboard: [],
  team: ['Team'],
  'entries-review': ['Entries'],
  'quotes-review': ['Quotes'],
  'team-map': ['Map'],
  'feedback-review': FEEDBACK_REVIEW,
  products: PRODUCTS,
  stakeholders: STAKEHOLDERS,
  company: COMPANY,
};

/** These are also captured while loading, after an error and offline. */
export const LIST_SCENES: [AccountName, Scenes][] = [
  ['salesperson', SALESPERSON_LISTS],
  ['manager', MANAGER_LISTS],
];

/** These are captured in progress and after an error. */
export const TRANSFER_SCENES: Scenes = {
  'locker-upload': [...UPLOAD_FORM, 'Upload'],
};

export const SALESPERSON_SCENES: Scenes = {
  ...SALESPERSON_LISTS,
  'home-location': [
    page => page.context().clearPermissions(),
    page => page.reload(),
    waitForText('Add your location?'),
  ],
  'follow-ups': ['See all: Follow-ups'],
  'follow-up-sheet': ['See all: Follow-ups', /Today|Overdue|Tomorrow/],
  account: ['Account'],
  'account-theme-sheet': ['Account', /Theme/],
  'account-sign-out-sheet': ['Account', /Sign out/],
  'change-password': ['Account', /Change password/],
  'discard-sheet': [
    'Account',
    /Change password/,
    fillForm({ 'New password': 'unfinished' }),
    /^(Back|Close)$/,
    waitForText(/Discard/),
  ],
  'entries-date-sheet': [...ENTRIES, 'Filter by date'],
  'entries-range-sheet': [
    ...ENTRIES,
    'Filter by date',
    page => page.getByText('Custom range').click(),
  ],
  'entries-no-match': [...ENTRIES, enterSearch('zz'), waitForText('No match')],
  'entries-pending': [
    ...ENTRIES,
    goOffline,
    'Add entry',
    fillForm({ 'Contact name': 'Ana Lindqvist', Company: 'Lindqvist Marine' }),
    'Save entry',
  ],
  entry: ENTRY,
  'entry-missing': [
    ...ENTRIES,
    forceError('**/api/entries/*', 404, 'not_found'),
    /Whitfield|Moreau|Bell/,
    waitForText('Entry not found'),
  ],
  'entry-refused': [
    ...ENTRY,
    'Edit',
    forceError('**/api/entries/*', 409, 'stale_revision'),
    'Save entry',
    waitForText(/^Not synced\./),
  ],
  'entry-delete-sheet': [...ENTRY, 'Delete'],
  'entry-edit': [...ENTRY, 'Edit'],
  'entry-form': ['Log entry'],
  'entry-form-invalid': ['Log entry', 'Save entry'],
  'entry-form-suggestions': ['Log entry', fillForm({ 'Contact name': 'Ma' })],
  'entry-form-type-menu': [
    'Log entry',
    page => page.getByLabel(/^Type: /).click(),
  ],
  'entry-form-date-sheet': ['Log entry', /^When: /],
  customer: [...ENTRY, /^Customer history/],
  'customer-offline': [...ENTRY, goOffline, /^Customer history/],
  'quotes-row-sheet': [...QUOTES, /^Actions for/],
  'quotes-filter-sheet': [...QUOTES, /^Outcome: /],
  quote: [...QUOTES, /Sent · Accepted/],
  'quote-failed': [...QUOTES, /Failed/],
  'quote-pdf': [...QUOTE, 'View PDF', pressRole('img', /^Page 1/)],
  'quote-outcome-sheet': [...QUOTE, 'Set outcome'],
  'quote-withdraw-sheet': [...QUOTE, 'Withdraw'],
  'quote-send-sheet': [...QUOTE, 'Send again'],
  'quote-builder': DRAFT,
  'quote-builder-item': [...DRAFT, /×/],
  'quote-builder-delete-sheet': [...DRAFT, 'Delete'],
  'quote-builder-new': ['New quote'],
  'quote-builder-invalid': ['New quote', 'Send'],
  'quote-builder-product-sheet': ['New quote', 'Add item'],
  'locker-list': [...LOCKER, 'Show as list'],
  'locker-source-sheet': [...LOCKER, 'Upload'],
  'locker-upload': UPLOAD_FORM,
  'locker-upload-offline': [...LOCKER, goOffline, 'Upload'],
  file: FILE,
  'file-viewer': [...LOCKER, /^Plant room/, 'Open'],
  'file-viewer-error': [
    ...FILE,
    forceError('**/api/files/*', 500, 'internal_error'),
    'Open',
  ],
  'file-viewer-offline': [...FILE, goOffline, 'Open'],
  'file-share': [...FILE, 'Share'],
  'file-revoke-sheet': [...FILE, /^Revoke: /],
  'feedback-form': FEEDBACK,
  'feedback-form-invalid': [...FEEDBACK, 'Submit'],
  feedback: [...MY_FEEDBACK, /WS-40/],
};

export const MANAGER_SCENES: Scenes = {
  ...MANAGER_LISTS,
  'dashboard-more-sheet': ['More'],
  'dashboard-period-sheet': [/^Period: /],
  'dashboard-members-sheet': [/^Members: /],
  'team-deactivate-sheet': ['Team', pressRole('switch', 'Active: Daniel Osei')],
  'member-new': ['Team', 'Add member'],
  'member-edit': ['Team', /Daniel Osei/],
  'team-map-member': ['Map', /^Daniel Osei/],
  'team-map-list': ['Map', 'Show list'],
  'entries-review-member-sheet': ['Entries', /^Member: /],
  'entries-review-entry': ['Entries', /Priya Nair/],
  'quotes-review-quote': ['Quotes', /Sent · Accepted/],
  'feedback-review-detail': [...FEEDBACK_REVIEW, /Sparkling/],
  'feedback-review-status-sheet': [...FEEDBACK_REVIEW, /^Change status: /],
  'feedback-review-product-sheet': [...FEEDBACK_REVIEW, /^Product: /],
  'product-new': [...PRODUCTS, 'Add product'],
  'product-delete-sheet': [...PRODUCTS, /^Annual service/, 'Delete product'],
  'product-edit': [...PRODUCTS, /^Annual service/],
  'product-import': [...PRODUCTS, 'Import price list'],
  'product-import-preview': [
    ...PRODUCTS,
    'Import price list',
    chooseFile('Choose file', 'e2e/screenshots/priceList.csv'),
    waitForText('Refused'),
  ],
  'stakeholder-new': [...STAKEHOLDERS, 'Add stakeholder'],
  'stakeholder-edit': [...STAKEHOLDERS, /Greta Nilsson/],
  'stakeholder-products-sheet': [
    ...STAKEHOLDERS,
    /Greta Nilsson/,
    /Add products/,
  ],
  'company-logo-sheet': [...COMPANY, /Add logo/],
  'company-currency-sheet': [...COMPANY, /^Currency: /],
  'file-menu-sheet': [...FILE, 'More actions'],
  'file-edit': [...FILE, 'More actions', /Edit title/],
  'file-share-history': [...FILE, 'See all: Share history'],
};

export const EMPTY_SCENES: Scenes = {
  ...SALESPERSON_LISTS,
  ...MANAGER_LISTS,
  home: [openTab('Home')],
  'my-feedback': [openTab('Home'), 'Feedback', openTab('My feedback')],
  'product-sheet': [openTab('Home'), 'New quote', 'Add item'],
};
