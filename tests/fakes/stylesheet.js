// Class names do nothing under Jest; the browser tests cover the look.
