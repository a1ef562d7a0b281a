import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { reportError } from '@/components/app/useAction';
import { Card } from '@/components/ui/Card';
import { Labeled } from '@/components/ui/Labeled';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/lib/domain/limits';
import { pageSizeSchema, type Settings } from '@/lib/domain/settings';
import { updateSettings, useSettingsStore } from '@/store/settingsStore';

const PAGE_SIZE_OPTIONS = pageSizeSchema.options.map((value) => ({ value, label: value }));

export function PdfSettingsCard(): ReactElement {
  const context = useServices();
  const { pageSize, authorName } = useSettingsStore();
  // The store follows the database, which is too late for a controlled input.
  const [typedName, setTypedName] = useState<string | null>(null);

  function save(changes: Partial<Settings>): void {
    updateSettings(context, changes).catch((error: unknown) =>
      reportError(context, 'saveSettings', error)
    );
  }

  return (
    <Card>
      <Labeled label="Page size">
        <SegmentedControl
          label="Page size"
          options={PAGE_SIZE_OPTIONS}
          value={pageSize}
          onChange={(value) => save({ pageSize: value })}
        />
      </Labeled>
      <TextField
        label="Author name"
        placeholder="Your name"
        value={typedName ?? authorName}
        maxLength={LIMITS.authorNameLength}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onBlur={() => setTypedName(null)}
        onChangeText={(text) => {
          setTypedName(text);
          save({ authorName: text.trim() });
        }}
      />
    </Card>
  );
}
