import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { RadioRow } from '../../components/lists/RadioRow';
import { AppText } from '../../components/text/AppText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { api } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import type { BillingStatus } from '../../services/billing/billing-service';

export function PlanPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [selectedPlan, setSelectedPlan] = useState(billing.plans[0]);

  function reportStatus(status: BillingStatus) {
    const isActive = status === 'active';
    dispatch(api.util.invalidateTags(['profile', 'subscription']));
    showToast(
      t(isActive ? 'subscription.activated' : 'subscription.notFound'),
      { isError: !isActive },
    );
  }

  const [restorePurchase, isRestoring] = useAsyncAction(() =>
    billing.restore().then(reportStatus),
  );
  const [purchasePlan, isPurchasing] = useAsyncAction(async () => {
    if (selectedPlan) {
      reportStatus(await billing.purchase(selectedPlan));
    }
  });

  return (
    <>
      <ListGroup>
        {billing.plans.map(plan => (
          <RadioRow
            key={plan.id}
            title={t(`subscription.plans.${plan.id}`)}
            trailing={<AppText weight="semibold">{plan.priceText}</AppText>}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </ListGroup>
      <Button
        label={t('subscription.subscribe')}
        isBusy={isPurchasing}
        onPress={purchasePlan}
      />
      <Button
        isCompact
        variant="text"
        label={t('subscription.restore')}
        isBusy={isRestoring}
        onPress={restorePurchase}
      />
    </>
  );
}
