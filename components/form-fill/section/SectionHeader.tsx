import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACING } from '@/constants/layout';
import { listUnansweredChecks, passChecks } from '@/lib/domain/form/answers';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Form } from '@/lib/domain/form/form';
import { getSectionTitle, type Section } from '@/lib/domain/template/template';
import { formatCount } from '@/lib/domain/text';

import { useFormSelector, useIsLocked, useSession } from '../sessionContext';
import type { NavigationTarget } from '../useSectionNavigation';
import { CopyLastFormChip } from './CopyLastFormChip';
import { findEvaluatedSection } from './pageItems';
import { SectionListSheet } from './SectionListSheet';

type SectionHeaderProps = {
  section: Section;
  lastForm: Form | null;
  goTo: (target: NavigationTarget) => void;
};

function PassRemainingChip({ section }: { section: Section }): ReactElement | null {
  const context = useServices();
  const session = useSession();
  const listChecks = (form: Form): EvaluatedField[] =>
    listUnansweredChecks(findEvaluatedSection(form, section)?.rows ?? []);
  const checkCount = useFormSelector((form) => listChecks(form).length);

  function passRemaining(): void {
    const form = session.getForm();
    session.setContentWithUndo(passChecks(context, form.content, listChecks(form)), {
      message: `${formatCount(checkCount, 'item')} passed`,
    });
  }

  return checkCount > 0 ? (
    <Chip label="Pass the rest" icon="checkmark-done" onPress={passRemaining} />
  ) : null;
}

export function SectionHeader({ section, lastForm, goTo }: SectionHeaderProps): ReactElement {
  const session = useSession();
  const isLocked = useIsLocked();
  const [isListVisible, setIsListVisible] = useState(false);
  const { title, visibleSectionIndex, sectionCount } = useFormSelector((form) => {
    const { sections } = getEvaluation(form);
    return {
      title: getSectionTitle(section, form.template.sections.indexOf(section)),
      visibleSectionIndex: sections.findIndex((item) => item.section === section),
      sectionCount: sections.length,
    };
  });

  return (
    <View style={[layoutStyles.wrap, styles.header]}>
      <Touchable
        accessibilityHint="Opens the list of sections"
        onPress={() => setIsListVisible(true)}
        style={styles.title}
      >
        <Text variant="caption" color="mutedText">
          Section {visibleSectionIndex + 1} of {sectionCount}
        </Text>
        <View style={layoutStyles.row}>
          <Text variant="heading" style={layoutStyles.shrink}>
            {title}
          </Text>
          <Icon name="chevron-expand" size={18} color="mutedText" />
        </View>
      </Touchable>
      {!isLocked && lastForm && visibleSectionIndex === 0 && (
        <CopyLastFormChip lastForm={lastForm} />
      )}
      {!isLocked && <PassRemainingChip section={section} />}
      <SectionListSheet
        isVisible={isListVisible}
        sections={getEvaluation(session.getForm()).sections}
        currentSection={section}
        onSelect={goTo}
        onClose={() => setIsListVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  title: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', minHeight: SIZE.touchTarget },
});
