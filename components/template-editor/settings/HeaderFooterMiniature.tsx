import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { StoredImageView } from '@/components/attachments/StoredImageView';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { DOCUMENT_COLORS } from '@/constants/colors';
import { SHADOW, SPACING } from '@/constants/layout';
import { formatInstant } from '@/lib/domain/dates';
import { getDraftName } from '@/lib/domain/editor/templateDraft';
import { replaceFooterTokens } from '@/lib/domain/footerTokens';
import type { Template } from '@/lib/domain/template/template';
import { useSettingsStore } from '@/store/settingsStore';

import { FOOTER_ALIGNMENTS } from './FooterItemEditor';

/** A shortened PDF page with the template's header, accent color and footer. */
export function HeaderFooterMiniature({ template }: { template: Template }): ReactElement {
  const { locale, getCurrentTime } = useServices();
  const authorName = useSettingsStore((settings) => settings.authorName);
  const { header, footerItems, accentColor } = template;
  const tokenValues = {
    page: '1',
    pages: '2',
    date: formatInstant(getCurrentTime().toISOString(), 'date', locale),
    author: authorName || 'Author name',
    title: getDraftName(template),
  };
  return (
    <View role="img" aria-label="Miniature of the PDF's header and footer" style={styles.page}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <Text variant="label" allowFontScaling={false} numberOfLines={1} style={styles.title}>
            {header.title.trim() || getDraftName(template)}
          </Text>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.smallText}>
            {header.subtitle}
          </Text>
        </View>
        {header.logoPath !== null && (
          <StoredImageView
            filePath={header.logoPath}
            label="Logo in the header"
            fit="contain"
            style={styles.logo}
          />
        )}
      </View>
      <View style={[styles.line, { width: '28%', backgroundColor: accentColor }]} />
      <View style={{ height: 1, backgroundColor: accentColor }} />
      <View style={[styles.line, { width: '72%' }]} />
      <View style={styles.footer}>
        {FOOTER_ALIGNMENTS.map(({ value }) => (
          <Text
            key={value}
            allowFontScaling={false}
            numberOfLines={3}
            style={[layoutStyles.fill, styles.smallText, { textAlign: value }]}
          >
            {footerItems
              .filter(({ align }) => align === value)
              .map(({ text }) => replaceFooterTokens(text, tokenValues))
              .join('\n')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: DOCUMENT_COLORS.rule,
    backgroundColor: DOCUMENT_COLORS.background,
    boxShadow: SHADOW.bar,
  },
  title: { color: DOCUMENT_COLORS.foreground },
  smallText: { minHeight: 14, fontSize: 10, lineHeight: 14, color: DOCUMENT_COLORS.foreground },
  logo: { width: 48, height: 32 },
  line: { height: 4, borderRadius: 2, backgroundColor: DOCUMENT_COLORS.rule },
  footer: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderColor: DOCUMENT_COLORS.rule,
  },
});
