// A toast is { message, isError?, subject?, action?: { label, onPress } }.
// Undo has a slot of its own, so that no other message can take it away.
import { create } from 'zustand';

export const useToasts = create(() => ({ notice: null, undo: null }));

export const postToast = (toast, slot = 'notice') => useToasts.setState({ [slot]: toast });

export const dismissToast = (slot) => useToasts.setState({ [slot]: null });

export const dismissAllToasts = () => useToasts.setState({ notice: null, undo: null });
