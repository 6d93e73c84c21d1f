import type { Branch } from '@ferreteria/contract';
import type { Position } from '@ferreteria/domain';
import { Component, lazy, type ReactNode, Suspense, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useStoreInfo } from '@/api/store-info';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useColors } from '@/ui/theme';
import { useMyBranch } from './my-branch';

// The web fetches Leaflet only when the map is first shown.
const LeafletMap = lazy(() => import('./leaflet-map'));

type Props = { branches: Branch[]; me?: Position; onSelect: (id: string) => void };

/** The branches as pins, numbered like the list. A map that cannot load leaves a notice, and the list. */
export function BranchMap({ branches, me, onSelect }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { dark } = useTheme();
  const height = Math.min(useWindowDimensions().height * 0.34, 380);
  const tileUrl = useStoreInfo()?.mapTileUrl ?? '';
  const myBranchId = useMyBranch()?.id;
  const [failed, setFailed] = useState(false);
  const fail = () => setFailed(true);
  const select = useCallback(async (id: string) => onSelect(id), [onSelect]);
  const pins = useMemo(
    () => branches.map(({ id, name, lat, lng }) => ({ id, name, lat, lng, mine: id === myBranchId })),
    [branches, myBranchId],
  );
  if (failed) {
    return (
      <View style={[layout.readable, layout.inset]}>
        <Notice icon="pin" text={t('branches.noMap')} />
      </View>
    );
  }
  const {
    surfaceVariant: ground,
    outlineVariant: line,
    primary: pin,
    onPrimary: onPin,
    onSurface: ink,
  } = colors;
  return (
    <View role="region" aria-label={t('branches.map')} style={{ height, backgroundColor: ground }}>
      <FailureWatch onFail={fail}>
        <Suspense>
          <LeafletMap
            pins={pins}
            me={me ?? null}
            tileUrl={tileUrl}
            paint={{ dark, ground, line, pin, onPin, ink }}
            words={{
              zoomIn: t('branches.zoomIn'),
              zoomOut: t('branches.zoomOut'),
              noStreets: t('branches.noStreets'),
            }}
            onSelect={select}
            dom={{ scrollEnabled: false, onError: fail }}
          />
        </Suspense>
      </FailureWatch>
    </View>
  );
}

class FailureWatch extends Component<{ onFail: () => void; children: ReactNode }> {
  state = { failed: false };
  static getDerivedStateFromError = () => ({ failed: true });
  componentDidCatch() {
    this.props.onFail();
  }
  render() {
    return this.state.failed ? null : this.props.children;
  }
}
