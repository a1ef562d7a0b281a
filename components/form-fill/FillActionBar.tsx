import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { reopenForm } from '@/lib/domain/form/formLifecycle';

import { useIsLocked, useSession } from './sessionContext';
import type { SectionNavigation } from './useSectionNavigation';

type FillActionBarProps = {
  navigation: SectionNavigation;
  onFinish: () => void;
  onOpenDetails: () => void;
};

export function FillActionBar({
  navigation,
  onFinish,
  onOpenDetails,
}: FillActionBarProps): ReactElement {
  const context = useServices();
  const session = useSession();
  const isLocked = useIsLocked();
  const { hasPrevious, hasNext, moveBy } = navigation;
  const previousButton = (
    <IconButton
      isOutlined
      icon="chevron-up"
      label="Previous"
      isDisabled={!hasPrevious}
      onPress={() => moveBy(-1)}
    />
  );

  if (isLocked) {
    return (
      <ActionBar>
        {previousButton}
        <IconButton
          isOutlined
          icon="chevron-down"
          label="Next"
          isDisabled={!hasNext}
          onPress={() => moveBy(1)}
        />
        <Button
          variant="tonal"
          label="Edit"
          onPress={() => void session.updateForm((form) => reopenForm(context, form))}
        />
        <Button label="Details" isFlexible onPress={onOpenDetails} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {(hasPrevious || hasNext) && previousButton}
      {hasNext ? (
        <>
          <Button label="Next" trailingIcon="chevron-down" isFlexible onPress={() => moveBy(1)} />
          <Button variant="tonal" label="Finish" onPress={onFinish} />
        </>
      ) : (
        <Button label="Finish" icon="checkmark" isFlexible onPress={onFinish} />
      )}
    </ActionBar>
  );
}
