import { memo, type ReactElement } from "react";
import { Text as SvgText } from "react-native-svg";
import { fonts } from "@/constants/typography";
import type { HallLabel } from "../hallLabels";

/** Half the cap height, in em. */
const BASELINE_OFFSET = 0.35;

type Props = HallLabel & { color: string; testID?: string };

function MapLabel({ x, y, text, fontSize, color, testID }: Props): ReactElement {
  return (
    <SvgText
      testID={testID}
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      fill={color}
      fontFamily={fonts.semiBold}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}

export default memo(MapLabel);
