import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Notice } from '@/components/molecules/notice';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { useAction } from '@/hooks/use-action';
import { useOverlays } from '@/hooks/use-overlays';
import { countRemainingAds, DAILY_AD_COUNT } from '@/lib/quota/quota';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectQuota } from '@/store/quota/quota-slice';
import {
  selectCanAskQuestion,
  watchRewardedAd,
  type RewardedAdOutcome,
} from '@/store/quota/quota-thunks';

import { useQuotaLabel } from './use-quota-label';

interface LimitSheetProps {
  onUpgrade(): void;
  onClose(): void;
}

export function LimitSheet({ onUpgrade, onClose }: LimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const { showToast } = useOverlays();
  const quotaLabel = useQuotaLabel();
  const remainingAdCount = countRemainingAds(useAppSelector(selectQuota));
  const canAskQuestion = useAppSelector(selectCanAskQuestion);
  const [adStatus, setAdStatus] = useState<RewardedAdOutcome | 'playing' | null>(null);
  const hasAdsLeft = remainingAdCount > 0;

  // An ad, midnight or an approved purchase lifts the limit.
  useEffect(() => {
    if (canAskQuestion) onClose();
  }, [canAskQuestion, onClose]);

  async function watchAd(): Promise<void> {
    setAdStatus('playing');
    const outcome = await dispatch(watchRewardedAd());
    setAdStatus(outcome);
    if (outcome === 'rewarded') showToast(t('quota.rewarded'));
  }

  return (
    <>
      <SheetHeader
        overline={quotaLabel}
        title={t('quota.limitTitle')}
        message={t('quota.limitMessage')}
      />
      {(adStatus === 'closedEarly' || adStatus === 'failed') && (
        <Notice tone="danger" message={t(`quota.${adStatus}`)} />
      )}
      {hasAdsLeft && (
        <Button
          label={t('quota.watchAd')}
          icon="play"
          isBusy={adStatus === 'playing'}
          onPress={() => runAction(watchAd)}
        />
      )}
      <Button
        label={t('subscription.upgrade')}
        variant={hasAdsLeft ? 'secondary' : 'primary'}
        isDisabled={adStatus === 'playing'}
        onPress={onUpgrade}
      />
      <AppText variant="mono" isCentered>
        {t(hasAdsLeft ? 'quota.adsRemaining' : 'quota.noAdsRemaining', {
          remaining: remainingAdCount,
          total: DAILY_AD_COUNT,
        })}
      </AppText>
    </>
  );
}
