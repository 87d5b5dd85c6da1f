import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ZoomAreaProps } from '../types';

export function ScrollZoomArea({ zoom, children }: ZoomAreaProps): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    viewport?.scrollTo(
      (viewport.clientWidth * (zoom - 1)) / 2,
      (viewport.clientHeight * (zoom - 1)) / 2,
    );
  }, [zoom]);

  return (
    <div
      ref={viewportRef}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      <div style={{ display: 'flex', width: `${zoom * 100}%`, height: `${zoom * 100}%` }}>
        {children}
      </div>
    </div>
  );
}
