import type { ReactElement } from 'react';
import { View } from 'react-native';

import { goBack } from '@/components/app/navigation';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';

export type LegalDocument = {
  title: string;
  icon: IconName;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
};

export function LegalScreen({ title, icon, summary, sections }: LegalDocument): ReactElement {
  return (
    <Screen header={<Header title={title} onBack={goBack} />}>
      <ScreenScrollView>
        <Card style={layoutStyles.stack}>
          <View style={layoutStyles.row}>
            <IconBadge icon={icon} />
            <Text role="heading" variant="heading">
              In short
            </Text>
          </View>
          <Text>{summary}</Text>
        </Card>
        <Card>
          {sections.map(({ heading, paragraphs }) => (
            <View key={heading} style={layoutStyles.stack}>
              <Text role="heading" variant="rowTitle">
                {heading}
              </Text>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} selectable color="mutedText">
                  {paragraph}
                </Text>
              ))}
            </View>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
