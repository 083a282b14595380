/*
 * A page cannot set env(safe-area-inset-*), and a desktop browser reports 0. The safe-area provider
 * measures an element padded with those variables, so this gives that element a phone's insets.
 */
[style*='safe-area-inset-top'] {
  padding-top: 59px !important;
  padding-bottom: 34px !important;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
