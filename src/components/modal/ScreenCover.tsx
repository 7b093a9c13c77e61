import {
  createContext,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface ScreenCoverState {
  cover: ReactNode;
  updateModalCount(update: (count: number) => number): void;
}

interface CoverProps {
  /** An opaque view, such as the unlock screen; or null. */
  cover: ReactNode;
  children: ReactNode;
}

const ScreenCoverContext = createContext<ScreenCoverState>({
  cover: null,
  updateModalCount: () => undefined,
});

/** Hides `children` under `cover`. They stay mounted, so they keep their state. */
export function CoveredView({ cover, children }: CoverProps) {
  const isCovered = cover !== null;
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

/** Covers the whole app. An open `Modal` is a native window above it, so `cover` is then drawn there. */
export function ScreenCoverProvider({ cover, children }: CoverProps) {
  const [modalCount, updateModalCount] = useState(0);
  return (
    <ScreenCoverContext value={{ cover, updateModalCount }}>
      <CoveredView cover={cover && modalCount > 0 ? <View /> : cover}>
        {children}
      </CoveredView>
    </ScreenCoverContext>
  );
}

/** Returns the current cover, which the calling modal must draw. */
export function useModalCover(): ReactNode {
  const { cover, updateModalCount } = useContext(ScreenCoverContext);
  useLayoutEffect(() => {
    updateModalCount(count => count + 1);
    return () => updateModalCount(count => count - 1);
  }, [updateModalCount]);
  return cover;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard the native views, and their scroll positions with them.
  hidden: { opacity: 0 },
});
