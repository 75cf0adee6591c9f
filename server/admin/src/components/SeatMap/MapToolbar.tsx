import AddOutlined from "@mui/icons-material/AddOutlined";
import FitScreenOutlined from "@mui/icons-material/FitScreenOutlined";
import HighlightAltOutlined from "@mui/icons-material/HighlightAltOutlined";
import OpenWithOutlined from "@mui/icons-material/OpenWithOutlined";
import PanToolOutlined from "@mui/icons-material/PanToolOutlined";
import RemoveOutlined from "@mui/icons-material/RemoveOutlined";
import { IconButton, Stack, ToggleButton, ToggleButtonGroup, Tooltip } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { MapTool } from "./useMapInput.ts";
import type { ViewportControls } from "./useViewport.ts";

const ZOOM_FACTOR = 1.5;
const TOOL_ICONS = {
  select: HighlightAltOutlined,
  pan: PanToolOutlined,
  moveSection: OpenWithOutlined,
};

type Props = {
  tools: MapTool[];
  tool: MapTool;
  onToolChange: (tool: MapTool) => void;
  controls: ViewportControls;
};

export function MapToolbar({ tools, tool, onToolChange, controls }: Props): ReactElement {
  const translate = useTranslate();
  const zoomActions = [
    { name: "zoomOut", Icon: RemoveOutlined, onClick: () => controls.zoom(1 / ZOOM_FACTOR) },
    { name: "zoomIn", Icon: AddOutlined, onClick: () => controls.zoom(ZOOM_FACTOR) },
    { name: "fit", Icon: FitScreenOutlined, onClick: controls.fit },
  ];
  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={0.5}>
      <ToggleButtonGroup exclusive size="small" color="primary" value={tool} sx={{ mr: "auto" }}>
        {tools.map((name) => {
          const Icon = TOOL_ICONS[name];
          return (
            <ToggleButton
              key={name}
              value={name}
              onClick={() => onToolChange(name)}
              sx={{ gap: 0.75, px: 1.5, textTransform: "none" }}
            >
              <Icon fontSize="small" />
              {translate(`seatMap.tools.${name}`)}
            </ToggleButton>
          );
        })}
      </ToggleButtonGroup>
      {zoomActions.map(({ name, Icon, onClick }) => (
        <Tooltip key={name} title={translate(`seatMap.${name}`)}>
          <IconButton onClick={onClick}>
            <Icon />
          </IconButton>
        </Tooltip>
      ))}
    </Stack>
  );
}
