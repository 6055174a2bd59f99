import { useEffect, useState, type ReactElement } from 'react';

import type { PurchaseResult, RestoreResult } from '../../../domain/services/Billing';
import type { Services } from '../../../domain/services/Services';
import { purchaseSupport, restoreSupport } from '../../../domain/support/supportPurchase';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

const REQUESTS = { purchase: purchaseSupport, restore: restoreSupport };
type RequestName = keyof typeof REQUESTS;

/** Returns undefined until the store has answered. */
function useIsStoreAvailable(): boolean | undefined {
  const { billing } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean>();
  useEffect(() => {
    billing.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [billing]);
  return isAvailable;
}

export function PurchaseControls(): ReactElement {
  const { t } = useFormatters();
  const isStoreAvailable = useIsStoreAvailable();
  const [pendingRequest, setPendingRequest] = useState<RequestName>();
  const [requestResult, setRequestResult] = useState<PurchaseResult | RestoreResult>();
  const sendRequest = useDomainAction(async (services: Services, requestName: RequestName) =>
    setRequestResult(await REQUESTS[requestName](services)),
  );
  const result = isStoreAvailable === false ? 'UNAVAILABLE' : requestResult;

  async function handlePress(requestName: RequestName): Promise<void> {
    setRequestResult(undefined);
    setPendingRequest(requestName);
    await sendRequest(requestName);
    setPendingRequest(undefined);
  }

  return (
    <>
      {result && result !== 'PURCHASED' && result !== 'RESTORED' ? (
        <Notice tone="accent" message={t(`support.results.${result}`)} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('support.priceNote')}
        </Text>
      )}
      {(['purchase', 'restore'] as const).map((requestName) => (
        <Button
          key={requestName}
          variant={requestName === 'purchase' ? 'primary' : 'text'}
          label={t(`support.${requestName}`)}
          isBusy={pendingRequest === requestName}
          isDisabled={isStoreAvailable === false || (pendingRequest ?? requestName) !== requestName}
          onPress={() => void handlePress(requestName)}
        />
      ))}
    </>
  );
}
