import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import type { ColorRole } from './theme';
import { TEXT_STYLES, type TextVariant } from './typography';

const PADDING = 16;

interface ReadingTileProps {
  label: string;
  /** The large figure. A tile with neither `value` nor `message` is loading. */
  value?: string;
  qualifier?: string;
  qualifierColor?: ColorRole;
  message?: string;
  /** A caveat, such as the age of the data. */
  note?: string | null;
  /** Multiplies the type size, for a wall display. It replaces the system text size. */
  scale?: number;
  /** Fills the rest of the tile, edge to edge. */
  children?: ReactNode;
}

/** One live reading. It shares a row equally with its siblings, and in a column it has the height of its content. */
export function ReadingTile({
  label,
  value,
  qualifier,
  qualifierColor = 'labelSecondary',
  message,
  note,
  scale: displayScale,
  children,
}: ReadingTileProps): ReactElement {
  const scale = displayScale ?? 1;
  const allowFontScaling = displayScale === undefined;
  const bodyStyle = scaleText('body', scale);
  const isMessageOnly = !value && Boolean(message);
  return (
    <Card style={[styles.tile, !isMessageOnly && { minHeight: 128 * scale }]}>
      <View
        style={{ gap: 2 * scale, padding: PADDING * Math.sqrt(scale), paddingBottom: children ? 0 : PADDING }}
      >
        <Text
          variant="caption"
          color="labelSecondary"
          allowFontScaling={allowFontScaling}
          style={scaleText('caption', scale)}
        >
          {label}
        </Text>
        {value && (
          <Text
            variant="heading"
            isTabular
            allowFontScaling={allowFontScaling}
            style={scaleText('heading', scale * 1.1)}
          >
            {value}
            {qualifier && (
              <Text color={qualifierColor} style={{ fontSize: bodyStyle.fontSize, letterSpacing: 0 }}>
                {` ${qualifier}`}
              </Text>
            )}
          </Text>
        )}
        {message && (
          <Text color="labelSecondary" allowFontScaling={allowFontScaling} style={bodyStyle}>
            {message}
          </Text>
        )}
        {note && (
          <Text
            variant="footnote"
            color="warning"
            allowFontScaling={allowFontScaling}
            style={scaleText('footnote', scale)}
          >
            {note}
          </Text>
        )}
        {!value && !message && (
          <View style={styles.skeleton}>
            <Skeleton width="60%" height={24 * scale} />
            <Skeleton height={40 * scale} />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

function scaleText(variant: TextVariant, scale: number): TextStyle {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

const styles = StyleSheet.create({
  tile: { width: '100%', flexShrink: 1, padding: 0 },
  skeleton: { gap: 8, marginTop: 4 },
});
