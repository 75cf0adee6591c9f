import { reloadAppAsync } from "expo";

export type RestartApp = () => Promise<void>;

export const reloadApp: RestartApp = () => reloadAppAsync("Restart after a render error");
