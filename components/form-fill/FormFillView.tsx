import { useState, type ReactElement, type ReactNode } from 'react';

import { useAction } from '@/components/app/useAction';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { Form } from '@/lib/domain/form/form';

import { BlockingFieldsSheet } from './BlockingFieldsSheet';
import { FillActionBar } from './FillActionBar';
import { FillHeader } from './FillHeader';
import { SectionPager } from './section/SectionPager';
import { useSession } from './sessionContext';
import { useSectionNavigation } from './useSectionNavigation';

type FormFillViewProps = {
  /** The source of "Same as last form" and of the `lastValue` defaults of new rows. */
  lastForm: Form | null;
  isPreview?: boolean;
  headerActions: ReactNode;
  /** Also called after a successful Finish. */
  onOpenDetails: () => void;
  onLeave: () => void;
};

/** The fill screen for the session in SessionContext. */
export function FormFillView({
  lastForm,
  isPreview = false,
  headerActions,
  onOpenDetails,
  onLeave,
}: FormFillViewProps): ReactElement {
  const session = useSession();
  const navigation = useSectionNavigation();
  const [isBlockingListVisible, setIsBlockingListVisible] = useState(false);

  const finish = useAction('finishForm', async () => {
    const outcome = await session.finish();
    playHaptic(outcome === 'completed' ? 'success' : 'error');
    if (outcome === 'completed') onOpenDetails();
    if (outcome === 'blocked') setIsBlockingListVisible(true);
  });

  return (
    <Screen
      header={<FillHeader isPreview={isPreview} actions={headerActions} onBack={onLeave} />}
      footer={
        <FillActionBar
          navigation={navigation}
          onFinish={finish.run}
          onOpenDetails={onOpenDetails}
        />
      }
    >
      <SectionPager navigation={navigation} lastForm={lastForm} />
      <BlockingFieldsSheet
        isVisible={isBlockingListVisible}
        evaluation={getEvaluation(session.getForm())}
        onSelect={(field) => navigation.goTo({ ...field, focusKey: field.key })}
        onKeepAsDraft={onLeave}
        onClose={() => setIsBlockingListVisible(false)}
      />
    </Screen>
  );
}
