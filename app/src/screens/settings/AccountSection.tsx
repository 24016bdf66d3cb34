import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { GRACE_DAYS } from '../../domain/entitlement';
import { formatDate } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useErrand } from '../shared/useErrand';
import { useNavigator } from '../shared/useNavigator';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection() {
  const { auth } = useStores().ports;
  return (
    <>
      <PlanRows />
      {!auth.unavailable && <AccountRows />}
    </>
  );
}

const PlanRows = observer(function PlanRows() {
  const { notices, plan, ports, purchase } = useStores();
  const { unavailable } = ports.auth;
  const navigator = useNavigator();
  const runErrand = useErrand(() => {
    if (purchase.setback) notices.error(purchase.setback.message);
    else if (plan.isPremium) notices.info('Premium active');
  });

  return (
    <Section title="Your plan" footnote={unavailable ?? undefined}>
      <Row
        label="Plan"
        value={plan.isPremium ? 'Premium' : 'Free'}
        detail={plan.purchasedAt ? `Bought ${formatDate(plan.purchasedAt)}` : undefined}
      />
      {!plan.isPremium && (
        <Row label="Upgrade to Premium" tone="link" onPress={() => navigator.navigate('Upgrade')} />
      )}
      {!unavailable && (
        <Row
          label="Restore purchase"
          tone="link"
          disabled={purchase.running !== null}
          trailing={purchase.running && <ActivityIndicator aria-hidden />}
          onPress={() => runErrand('restore')}
        />
      )}
    </Section>
  );
});

const AccountRows = observer(function AccountRows() {
  const { account, dialogs, notices, plan } = useStores();
  const navigator = useNavigator();
  const [isDeleting, setDeleting] = useState(false);

  async function signOut() {
    const question = {
      title: 'Sign out?',
      message: 'This device returns to the free plan until you sign in again. Your projects stay.',
      confirmLabel: 'Sign out',
    };
    if (!plan.isPremium || (await dialogs.confirm(question))) await account.signOut();
  }

  const whySignIn = plan.isPremium
    ? `You were signed out. Sign in again, or Premium ends ${GRACE_DAYS} days after its last check.`
    : 'You need an account only to buy or restore Premium.';

  return (
    <>
      {account.current ? (
        <Section title="Account">
          <Row label="Signed in as" value={account.current.email} />
          <Row label="Sign out" tone="link" onPress={() => notices.watch(signOut())} />
          <Row label="Delete account" tone="danger" onPress={() => setDeleting(true)} />
        </Section>
      ) : (
        <Section title="Account" footnote={whySignIn}>
          <Row label="Sign in" tone="link" onPress={() => navigator.navigate('SignIn')} />
        </Section>
      )}
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </>
  );
});
