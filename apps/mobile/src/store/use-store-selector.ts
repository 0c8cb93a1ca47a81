import { useSelector } from "react-redux";
import type { StoreState } from "./create-store";

export const useStoreSelector = useSelector.withTypes<StoreState>();
