import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { DOCUMENT_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Form } from '@/lib/domain/form/form';

const LINE_COUNT = 10;

function getValueColor({ flag, value, isAnswered }: EvaluatedField): string {
  if (flag) return LIGHT_COLORS.error;
  if (value === 'pass') return LIGHT_COLORS.success;
  return isAnswered ? LIGHT_COLORS.border : DOCUMENT_COLORS.rule;
}

/** A schematic of the PDF's first page, drawn from the form's first fields. */
export function PageMiniature({ form }: { form: Form }): ReactElement {
  return (
    <Svg aria-hidden width={78} height={108}>
      <Rect
        x={0.5}
        y={0.5}
        width={77}
        height={107}
        rx={6}
        fill={DOCUMENT_COLORS.background}
        stroke={LIGHT_COLORS.outline}
      />
      <Rect x={8} y={10} width={34} height={4} rx={1} fill={DOCUMENT_COLORS.foreground} />
      <Rect x={8} y={18} width={62} height={8} rx={2} fill={LIGHT_COLORS.backdrop} />
      <Rect x={8} y={31} width={18} height={2.5} rx={1} fill={form.template.accentColor} />
      <Rect x={8} y={35} width={62} height={0.6} fill={form.template.accentColor} />
      {getEvaluation(form)
        .fields.slice(0, LINE_COUNT)
        .map((item, index) => (
          <G key={item.key} transform={`translate(8 ${40 + index * 6})`}>
            <Rect
              width={Math.min(item.field.label.length + 8, 26)}
              height={2}
              rx={1}
              fill={DOCUMENT_COLORS.rule}
            />
            <Rect
              x={31}
              width={12 + (index % 3) * 5}
              height={2}
              rx={1}
              fill={getValueColor(item)}
            />
          </G>
        ))}
    </Svg>
  );
}
