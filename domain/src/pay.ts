import { divideHalfUp, type Cents } from './money';
import type { DerivedPay, PaymentStatus, TourFields } from './records/types';

type RateInputs = Pick<TourFields, 'payType' | 'payRate' | 'participants' | 'durationMin'>;
type PayInputs = RateInputs & Pick<TourFields, 'bookingStatus' | 'cancellationFee'>;
type Balance = DerivedPay & Pick<TourFields, 'amountReceived' | 'expenses' | 'expensesRepaid'>;

/** Returns what a tour pays when it takes place. */
export function calculateFullPay(tour: RateInputs): Cents {
  switch (tour.payType) {
    case 'fixed':
      return tour.payRate;
    case 'perParticipant':
      return tour.payRate * tour.participants;
    case 'hourly':
      return divideHalfUp(tour.payRate * tour.durationMin, 60);
  }
}

/** Returns a tour's pay, which for a cancelled tour is its cancellation fee. */
export function calculatePay(tour: PayInputs): Cents {
  return tour.bookingStatus === 'cancelled' ? tour.cancellationFee : calculateFullPay(tour);
}

function getPaymentStatus(payAmount: Cents, amountCollected: Cents): PaymentStatus {
  if (amountCollected === 0) return 'unpaid';
  return amountCollected < payAmount ? 'partial' : 'paid';
}

/** Derives the pay, the capped amount collected and the payment status. */
export function derivePay(tour: PayInputs & Pick<TourFields, 'amountReceived'>): DerivedPay {
  const payAmount = calculatePay(tour);
  const amountCollected = Math.min(tour.amountReceived, payAmount);
  return {
    payAmount,
    amountCollected,
    paymentStatus: getPaymentStatus(payAmount, amountCollected),
  };
}

export function getUnpaidPay(tour: Balance): Cents {
  return tour.payAmount - tour.amountCollected;
}

export function getUnpaidExpenses(tour: Balance): Cents {
  return Math.max(0, tour.expenses - tour.expensesRepaid);
}

/** Returns what the operator has yet to pay for a tour: pay and expenses. */
export function getDebt(tour: Balance): Cents {
  return getUnpaidPay(tour) + getUnpaidExpenses(tour);
}

/** Returns what was received beyond the tour's current pay and expenses. */
export function getOverpayment(tour: Balance): Cents {
  const excessRepayment = Math.max(0, tour.expensesRepaid - tour.expenses);
  return tour.amountReceived - tour.amountCollected + excessRepayment;
}

/** The shares of the full pay that the editor offers as a cancellation fee. */
export const FEE_PERCENTS = [0, 50, 100] as const;

export function calculateCancellationFee(tour: RateInputs, percent: number): Cents {
  return divideHalfUp(calculateFullPay(tour) * percent, 100);
}

/** Returns which of `FEE_PERCENTS` a tour's fee equals, or undefined for any other amount. */
export function findFeePercent(tour: RateInputs & Pick<TourFields, 'cancellationFee'>) {
  return FEE_PERCENTS.find(
    (percent) => calculateCancellationFee(tour, percent) === tour.cancellationFee,
  );
}
