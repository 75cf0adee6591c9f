import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Skeleton from "@/components/Skeleton";
import { radii } from "@/constants/layout";

export default function ConversationSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={88} radius={radii.lg} />
      <Skeleton width="70%" height={72} radius={radii.lg} style={styles.ownMessage} />
      <Skeleton width="80%" height={104} radius={radii.lg} />
    </>
  );
}

const styles = StyleSheet.create({ ownMessage: { alignSelf: "flex-end" } });
