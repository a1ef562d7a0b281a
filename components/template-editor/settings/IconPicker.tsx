import { memo, type ReactElement } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { TEMPLATE_ICONS, type TemplateIcon } from '@/lib/domain/template/template';
import type { EditorSession } from '@/store/editorSession';

import { useTemplateSelector } from '../useTemplateSelector';
import { Swatch, SwatchGroup } from './Swatch';

const ICON_LABELS: Record<TemplateIcon, string> = {
  'document-text': 'Document',
  clipboard: 'Clipboard',
  car: 'Car',
  construct: 'Tools',
  home: 'House',
  medkit: 'First aid',
  'shield-checkmark': 'Shield',
  thermometer: 'Thermometer',
  today: 'Calendar',
  cube: 'Box',
  time: 'Clock',
  receipt: 'Receipt',
  sparkles: 'Sparkles',
  person: 'Person',
  flame: 'Flame',
  flash: 'Lightning',
  water: 'Water',
  leaf: 'Leaf',
};

export const IconPicker = memo(function IconPicker({
  session,
}: {
  session: EditorSession;
}): ReactElement {
  const selectedIcon = useTemplateSelector(session, (template) => template.icon);
  return (
    <SwatchGroup label="Icon">
      {TEMPLATE_ICONS.map((icon) => (
        <Swatch
          key={icon}
          label={ICON_LABELS[icon]}
          isSelected={icon === selectedIcon}
          onPress={() => session.updateSettings({ icon })}
        >
          <IconBadge icon={icon === selectedIcon ? icon : `${icon}-outline`} tone="template" />
        </Swatch>
      ))}
    </SwatchGroup>
  );
});
