import type { Size } from '@flatleaf/engine/model/plane';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { MarksLayer } from '../page/MarksLayer';
import { PagePicture } from '../page/PagePicture';
import { FoundWords } from '../search/FoundWords';
import { PageStatus } from './PageStatus';

type Props = {
  page: Page;
  number: number;
  size: Size;
  /** A search, whose matches are marked on the page. */
  find?: string;
  zoomed: boolean;
  /** Hears this page's id when it is zoomed in, and null when it is back to its size. */
  onZoom: (pageId: string | null) => void;
};

const MAX_SCALE = 4;

export const ZoomablePage = memo(function ZoomablePage({
  page,
  number,
  size,
  find,
  zoomed,
  onZoom,
}: Props): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);
  useEffect(() => {
    const view = zoom.current;
    if (zoomed) return () => view?.reset();
  }, [zoomed]);

  const bounds = { width: size.width - 2 * sizes.gutter, height: size.height - 2 * sizes.gutter };
  return (
    <View style={[styles.frame, size]}>
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={MAX_SCALE}
        panEnabled={zoomed}
        onGestureEnd={() => onZoom((zoom.current?.getState().scale ?? 1) > 1.05 ? page.id : null)}
      >
        <View accessible role="img" aria-label={strings.document.page(number)}>
          <PagePicture page={page} path={page.processedPath ?? page.originalPath} bounds={bounds}>
            {(unrotated) => (
              <>
                <MarksLayer marks={page.marks} size={unrotated} />
                {find ? <FoundWords page={page} size={unrotated} query={find} /> : null}
              </>
            )}
          </PagePicture>
        </View>
      </ResumableZoom>
      <PageStatus status={page.status} />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
