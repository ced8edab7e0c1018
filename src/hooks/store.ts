import { useDispatch, useSelector } from "react-redux";

import type { RootState } from "src/redux/rootReducer";
import type { AppDispatch } from "src/redux/storeTypes";

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch: () => AppDispatch = useDispatch;
