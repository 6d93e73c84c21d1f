import Code128 from 'jsbarcode/bin/barcodes/CODE128/CODE128_AUTO';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radius } from '@/ui/theme';

type Props = { text: string; label: string };

/** Rows of 1s and 0s as one path with a rectangle for each dark run, so that no seam shows between modules. */
const pathOf = (rows: string[]) =>
  rows
    .flatMap((row, y) =>
      [...row.matchAll(/1+/g)].map(({ 0: run, index }) => `M${index} ${y}h${run.length}v1h-${run.length}z`),
    )
    .join('');

// Both are black on white in either theme, with the margin that scanners need.

export function Barcode({ text, label }: Props) {
  const quiet = '0'.repeat(10);
  const modules = quiet + new Code128(text, {}).encode().data + quiet;
  return (
    <View role="img" aria-label={label} style={[styles.paper, styles.strip]}>
      <Svg width="100%" height={84} viewBox={`0 0 ${modules.length} 1`} preserveAspectRatio="none">
        <Path d={pathOf([modules])} fill="#000" />
      </Svg>
    </View>
  );
}

export function QrCode({ text, label }: Props) {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  return (
    <View role="img" aria-label={label} style={styles.paper}>
      <Svg width={145} height={145} viewBox={`0 0 ${size} ${size}`}>
        <Path d={pathOf(data.map((row) => row.map(Number).join('')))} fill="#000" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: '#fff', borderRadius: radius.sm, alignSelf: 'center' },
  strip: { width: '100%', maxWidth: 420, paddingVertical: 12 },
});
