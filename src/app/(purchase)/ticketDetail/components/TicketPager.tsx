import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import IconButton from "@/components/IconButton";
import { radii, SCREEN_PADDING, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = { index: number; onIndexChange: (index: number) => void; children: ReactElement[] };

/** Pages are as wide as the screen, so a scanner never sees two QR codes. */
export default function TicketPager({ index, onIndexChange, children }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const lastIndex = children.length - 1;

  function scrollToPage(pageIndex: number, animated = true): void {
    scrollRef.current?.scrollTo({ x: pageIndex * width, animated });
  }

  function updateIndex(offsetX: number): void {
    onIndexChange(Math.min(Math.max(Math.round(offsetX / width), 0), lastIndex));
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        testID="ticket-pager"
        horizontal
        pagingEnabled
        scrollEnabled={lastIndex > 0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateIndex(nativeEvent.contentOffset.x)}
        onContentSizeChange={() => scrollToPage(index, false)}
        style={styles.pager}
      >
        {children.map((page, pageIndex) => (
          <View key={page.key} aria-hidden={pageIndex !== index} style={[styles.page, { width }]}>
            {page}
          </View>
        ))}
      </ScrollView>
      {lastIndex > 0 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t("previousTicket")}
            isDisabled={index === 0}
            onPress={() => scrollToPage(index - 1)}
          />
          {children.map((page, pageIndex) => (
            <View
              key={page.key}
              style={[
                styles.dot,
                pageIndex === index
                  ? { width: 20, backgroundColor: colors.brand }
                  : { backgroundColor: colors.borderStrong },
              ]}
            />
          ))}
          <IconButton
            icon="chevron-right"
            accessibilityLabel={t("nextTicket")}
            isDisabled={index === lastIndex}
            onPress={() => scrollToPage(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -SCREEN_PADDING },
  page: { paddingHorizontal: SCREEN_PADDING },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginBottom: -spacing.md,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
