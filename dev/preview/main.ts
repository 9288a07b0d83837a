import './preview.css';

const MIN_PANEL_WINDOW_WIDTH = 760;

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root"');
}

// A wide window shows the control panel beside a phone-sized iframe of this same page.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  const { renderPanelPage } = await import('./panel/renderPanelPage');
  renderPanelPage(rootElement);
} else {
  const { startApp } = await import('./startApp');
  await startApp(rootElement);
}
