import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useViews } from '@/components/app/contexts';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { Form } from '@/lib/domain/form/form';

import { useFormSelector } from '../sessionContext';
import type { SectionNavigation } from '../useSectionNavigation';
import { SectionPage } from './SectionPage';

type SectionPagerProps = { navigation: SectionNavigation; lastForm: Form | null };

/** One page for each section of the template. Only the current page and its neighbors have content. */
export function SectionPager({ navigation, lastForm }: SectionPagerProps): ReactElement {
  const { Pager } = useViews();
  const sections = useFormSelector((form) => form.template.sections);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isPageScrollable, setIsPageScrollable] = useState(true);
  const { visibleIndexes, visibleSectionIndex, target, goTo, moveBy } = navigation;
  const pageIndex = visibleIndexes[visibleSectionIndex];

  if (pageIndex === undefined) {
    return (
      <ScreenScrollView>
        <EmptyState
          title="Nothing to fill in"
          message="This template has no fields yet. Add some in the template editor."
        />
      </ScreenScrollView>
    );
  }
  return (
    <Pager
      pageIndex={pageIndex}
      // A vertical swipe would compete with the page's own scrolling.
      isSwipeEnabled={!isPageScrollable && !isKeyboardVisible}
      onPageChange={(index) => moveBy(Math.sign(index - pageIndex))}
    >
      {sections.map((section, index) => (
        <View
          key={section.id}
          collapsable={false}
          aria-hidden={index !== pageIndex}
          style={layoutStyles.fill}
        >
          {Math.abs(index - pageIndex) <= 1 && visibleIndexes.includes(index) && (
            <SectionPage
              section={section}
              lastForm={lastForm}
              target={index === target.sectionIndex ? target : null}
              goTo={goTo}
              onScrollableChange={index === pageIndex ? setIsPageScrollable : undefined}
            />
          )}
        </View>
      ))}
    </Pager>
  );
}
