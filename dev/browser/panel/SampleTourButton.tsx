import type { ReactElement } from 'react';
import { Banner } from '@dustline/mobile/src/components/kit/Banner';
import { Button } from '@dustline/mobile/src/components/kit/Button';
import { useAction } from '@dustline/mobile/src/hooks/useAction';
import { TOOLS_URL } from '../deviceStore';
import { openFileInApp } from '../exchange';

/** Hands the app a GPX file of the region, as another app would. */
export function SampleTourButton(): ReactElement {
  const open = useAction(async () => {
    const response = await fetch(`${TOOLS_URL}/tour`);
    if (!response.ok) throw new Error(await response.text());
    openFileInApp(new File([await response.blob()], 'Sample tour.gpx'));
  });
  return (
    <>
      <Button icon="map" label="Open a sample tour" busy={open.busy} onPress={() => open.run()} />
      {open.error && <Banner tone="error" text="No tour could be made of this region." />}
    </>
  );
}
