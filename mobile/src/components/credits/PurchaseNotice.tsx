import type { PurchaseOutcome } from '../../services/credits/purchaseService';
import { Banner, type BannerProps } from '../common/Banner';

const NOTICES: Record<PurchaseOutcome, BannerProps | null> = {
  credited: null,
  cancelled: null,
  pending: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Payment pending',
    detail: 'Your credits are added as soon as the store confirms the payment.',
  },
  declined: {
    tone: 'danger',
    title: 'Payment declined',
    detail: "You weren't charged. Check your payment method in the store, then try again.",
  },
  uncredited: {
    tone: 'primary',
    icon: 'hourglass-outline',
    title: 'Paid, not yet credited',
    detail: "Your payment is safe, so don't pay again. The credits are added automatically.",
  },
  unverified: {
    tone: 'warning',
    title: "The store hasn't confirmed this purchase",
    detail:
      "If you were charged, don't pay again. We keep checking, and add the credits when it does.",
  },
  refunded: {
    tone: 'neutral',
    title: 'This purchase was refunded',
    detail: 'No credits were added.',
  },
  otherAccount: {
    tone: 'warning',
    title: 'This purchase belongs to another account',
    detail: 'Its credits are added when that account signs in on this phone.',
  },
};

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome }) {
  const notice = NOTICES[outcome];
  return notice && <Banner {...notice} />;
}
