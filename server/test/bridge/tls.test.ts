import { describe, expect, it } from 'vitest';

import { runCheck } from '../../src/bridge/check/runCheck.js';
import { createCertificate } from '../support/certificate.js';
import { prepareOffice } from './support/bridgedOffice.js';

describe('bridge over TLS', () => {
  it('connects to both sides with a private certificate authority', async () => {
    const certificate = await createCertificate();
    const { configFile, loadConfig } = await prepareOffice({ certificate });
    configFile.mildair.caFile = certificate.certFile;
    configFile.homeAssistant.caFile = certificate.certFile;
    expect((await runCheck(loadConfig())).isValid).toBe(true);
  });

  it.each(['mildair', 'homeAssistant'])('refuses an untrusted certificate of %s', async side => {
    const { loadConfig } = await prepareOffice({ certificate: await createCertificate() });
    expect((await runCheck(loadConfig())).report).toMatch(
      new RegExp(`${side} \\(.*\\): self-signed certificate`)
    );
  });
});
