import { countCampaignDays, getMaxCostKobo } from '@rumfa/contract/ads/cost';
import type { AdTarget, Campaign } from '@rumfa/contract/ads/schemas';
import { lagosDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import { router, useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { StackPage } from '@/components/shared/StackPage';
import { Button } from '@/components/ui/Button';
import { Totals } from '@/components/ui/Totals';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useRequestId } from '@/hooks/use-request-id';
import { useServerTime } from '@/hooks/use-server-time';

import { type CampaignSettings, getInitialSettings } from '../campaign-settings';
import { BudgetStep } from './BudgetStep';
import { DatesStep } from './DatesStep';
import { RadiusStep } from './RadiusStep';
import { ReviewStep } from './ReviewStep';
import { SaveButtons } from './SaveButtons';
import { StepIndicator } from './StepIndicator';
import { TargetStep } from './TargetStep';

const STEPS = ['target', 'budget', 'radius', 'dates', 'review'] as const;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface CampaignWizardProps {
  draft: Campaign | undefined;
  initialTarget: AdTarget | undefined;
}

function NextStepFooter({
  settings,
  onNext,
}: {
  settings: CampaignSettings;
  onNext(): void;
}): ReactNode {
  const label = `At most, for ${countOf(countCampaignDays(settings), 'day')}`;
  return (
    <>
      <Totals lines={[{ label, value: formatNaira(getMaxCostKobo(settings)) }]} />
      <Button label="Next" shape="block" onPress={onNext} />
    </>
  );
}

export function CampaignWizard({ draft, initialTarget }: CampaignWizardProps): ReactNode {
  const rootNavigation = useNavigationContainerRef();
  const leavePage = useEffectEvent(useLeavePage());
  const today = lagosDate(useServerTime());
  const requestId = useRequestId();
  const campaignId = draft?.id ?? requestId;
  const [stepIndex, setStepIndex] = useState(initialTarget && !draft ? 1 : 0);
  const [target, setTarget] = useState(initialTarget);
  const [edits, setEdits] = useState<Partial<CampaignSettings>>({});
  const [isSaved, setIsSaved] = useState(false);

  const step = STEPS[stepIndex];
  const settings = { ...getInitialSettings(draft, today), ...edits };
  const isDirty = target?.id !== initialTarget?.id || Object.keys(edits).length > 0;

  // Going back returns to the previous step. Other navigation, such as to a new order, proceeds.
  usePreventRemove(stepIndex > 0 && !isSaved, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setStepIndex(stepIndex - 1);
    else rootNavigation.dispatch(action);
  });
  useEffect(() => {
    if (isSaved) leavePage(() => router.dismissTo(`/ads/${campaignId}`));
  }, [isSaved, campaignId]);

  function selectTarget(newTarget: AdTarget): void {
    setTarget(newTarget);
    setStepIndex(1);
  }

  function changeSettings(changes: Partial<CampaignSettings>): void {
    setEdits({ ...edits, ...changes });
  }

  function renderFooter(): ReactNode {
    if (!target) return null;
    if (step !== 'review')
      return <NextStepFooter settings={settings} onNext={() => setStepIndex(stepIndex + 1)} />;
    const fields = { ...settings, targetType: target.type, targetId: target.id };
    return (
      <SaveButtons
        campaignId={campaignId}
        isNew={!draft}
        fields={fields}
        onSaved={() => setIsSaved(true)}
      />
    );
  }

  return (
    <StackPage title={draft ? 'Edit ad' : 'New ad'} footer={renderFooter()}>
      <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
      {step === 'target' && <TargetStep target={target} onSelect={selectTarget} />}
      {step === 'budget' && <BudgetStep settings={settings} onChange={changeSettings} />}
      {step === 'radius' && <RadiusStep settings={settings} onChange={changeSettings} />}
      {step === 'dates' && (
        <DatesStep settings={settings} today={today} onChange={changeSettings} />
      )}
      {step === 'review' && target && (
        <ReviewStep target={target} settings={settings} today={today} />
      )}
      <UnsavedChangesGuard isDirty={isDirty && stepIndex === 0} isFinished={false} />
    </StackPage>
  );
}
