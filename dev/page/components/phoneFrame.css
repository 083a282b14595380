.phone-column {
  --bezel: #12151c;
  position: sticky;
  top: 24px;
  display: grid;
  justify-items: center;
  gap: 14px;
}

.phone {
  box-sizing: content-box;
  overflow: hidden;
  border: 10px solid var(--bezel);
  border-radius: 58px;
  background: var(--surface);
  box-shadow:
    0 0 0 2px var(--track),
    0 24px 48px -16px var(--scrim);
}

.phone-screen {
  position: relative;
  display: grid;
  place-items: center;
  transform-origin: top left;
}

.phone-screen iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.phone-placeholder {
  color: var(--textSecondary);
}

.phone-camera,
.phone-home-indicator {
  position: absolute;
  border-radius: 999px;
  pointer-events: none;
}

.phone-camera {
  top: 11px;
  width: 120px;
  height: 35px;
  background: var(--bezel);
}

.phone-home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  backdrop-filter: grayscale(1) contrast(10) invert(1);
}

.phone-column .segments {
  background: var(--divider);
}

@media (width < 900px) {
  .phone-column {
    position: static;
  }
}
