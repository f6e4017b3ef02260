import type { SamplePageName } from './sample-pages';

export const SAMPLE_PAGE_IMAGES: Record<SamplePageName, number> = {
  'expense-policy-1': require('./pages/expense-policy-1.jpg'),
  'expense-policy-2': require('./pages/expense-policy-2.jpg'),
  'expense-policy-3': require('./pages/expense-policy-3.jpg'),
  'roadmap-whiteboard': require('./pages/roadmap-whiteboard.jpg'),
  'negotiation-seminar-1': require('./pages/negotiation-seminar-1.jpg'),
  'negotiation-seminar-2': require('./pages/negotiation-seminar-2.jpg'),
  'packaging-quote': require('./pages/packaging-quote.jpg'),
  'remote-working': require('./pages/remote-working.jpg'),
  'label-printer': require('./pages/label-printer.jpg'),
};
