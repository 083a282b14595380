.push-banners {
  position: fixed;
  inset: 52px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}

.push-banners button {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#f2f2f7, #2c2c30);
  box-shadow: 0 6px 24px #00000040;
  color: CanvasText;
  font:
    14px/18px system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
}

.push-banners span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
