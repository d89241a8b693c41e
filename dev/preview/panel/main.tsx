import './panel.css';
import './controls.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { connectToControl } from '../../control/client';
import { parsePageOptions } from '../pageOptions';
import { renderPage } from '../renderPage';
import { ControlContext } from './controlHooks';
import { PreviewPage } from './PreviewPage';

renderPage(async () => {
  const options = parsePageOptions(location.search);
  const { control } = await connectToControl(new WebSocket(options.controlUrl));
  await control.openPhone(options.phoneId);
  await control.updatePhone(options.phoneId, options.settings);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
  return (
    <QueryClientProvider client={queryClient}>
      <ControlContext value={{ control }}>
        <PreviewPage options={options} />
      </ControlContext>
    </QueryClientProvider>
  );
});
