// A toast is { message, isError?, subject?, action?: { label, onPress } }. Undo has one of its own beside it.
import { create } from 'zustand';

export const useToasts = create(() => ({ notice: null }));

export const postToast = (notice) => useToasts.setState({ notice });

export const dismissToast = () => postToast(null);
