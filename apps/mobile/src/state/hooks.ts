import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, AppState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export const useUser = () => useAppSelector((state) => state.session.user);
export const useOnline = () => useAppSelector((state) => state.publicCache.config.online);
