import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

import { generateId, generateSecret } from '../../../src/secrets.js';

const VERSION = '2026.10.0';

function compressState({ state, attributes }) {
  return { s: state, a: attributes, c: generateId(), lc: Date.now() / 1000 };
}

/** The `+` and `-` form of `_state_diff_event` in websocket_api/messages.py. */
function diffStates(before, after) {
  const isChanged = ([name, value]) =>
    JSON.stringify(value) !== JSON.stringify(before.attributes[name]);
  const added = Object.entries(after.attributes).filter(isChanged);
  const removed = Object.keys(before.attributes).filter(name => !(name in after.attributes));
  const time = Date.now() / 1000;
  return {
    '+': {
      ...(before.state === after.state ? { lu: time } : { s: after.state, lc: time }),
      c: generateId(),
      ...(added.length > 0 && { a: Object.fromEntries(added) }),
    },
    ...(removed.length > 0 && { '-': { a: removed } }),
  };
}

/** Validates as components/climate does. Returns the entity's change, or undefined to refuse. */
function getServiceEffect({ attributes }, service, { hvac_mode, fan_mode, temperature }) {
  if (service === 'set_hvac_mode' && attributes.hvac_modes.includes(hvac_mode)) {
    return { state: hvac_mode };
  }
  if (service === 'set_fan_mode' && attributes.fan_modes?.includes(fan_mode)) {
    return { attributes: { fan_mode } };
  }
  const isInRange = temperature >= attributes.min_temp && temperature <= attributes.max_temp;
  return service === 'set_temperature' && isInRange ? { attributes: { temperature } } : undefined;
}

/** Serves the part of Home Assistant's WebSocket API that the bridge uses, on loopback. */
export async function startFakeHomeAssistant({ entities = {}, temperatureUnit = '°C', tls } = {}) {
  const states = new Map(Object.entries(entities));
  const entitySubscriptionIds = new Map();
  const heldEffects = [];
  const server = tls ? https.createServer(tls) : http.createServer();
  const webSockets = new WebSocketServer({ server, path: '/api/websocket', autoPong: false });
  let port = 0;

  const sendJson = (socket, message) => socket.send(JSON.stringify(message));

  function broadcastEvent(event) {
    entitySubscriptionIds.forEach((id, socket) => sendJson(socket, { id, type: 'event', event }));
  }

  function updateEntity(entityId, { state, attributes }) {
    const before = states.get(entityId);
    const after = {
      state: state ?? before.state,
      attributes: { ...before?.attributes, ...attributes },
    };
    states.set(entityId, after);
    broadcastEvent(
      before
        ? { c: { [entityId]: diffStates(before, after) } }
        : { a: { [entityId]: compressState(after) } }
    );
  }

  function callService({ service, service_data: data, target }) {
    fake.serviceCalls.push({ service, ...data });
    if (fake.serviceError) return { success: false, error: fake.serviceError };

    const entity = states.get(target.entity_id);
    if (entity && entity.state !== 'unavailable') {
      const effect = getServiceEffect(entity, service, data);
      if (!effect) {
        const error = { code: 'service_validation_error', message: 'Validation error' };
        return { success: false, error };
      }
      const attributes = { ...fake.attributesByHvacMode[effect.state], ...effect.attributes };
      heldEffects.push(() => updateEntity(target.entity_id, { ...effect, attributes }));
      if (!fake.isSlow) fake.applyHeldEffects();
    }
    const context = { id: generateId(), parent_id: null, user_id: null };
    return { success: true, result: { context } };
  }

  function handleCommand(socket, message) {
    const { id, type } = message;
    const sendResult = outcome => sendJson(socket, { id, type: 'result', ...outcome });
    if (type === 'call_service') {
      sendResult(callService(message));
    } else if (type === 'get_config') {
      const result = { unit_system: { temperature: temperatureUnit }, components: [] };
      sendResult({ success: true, result });
    } else if (type === 'subscribe_events') {
      sendResult({ success: true, result: null });
    } else if (type === 'subscribe_entities') {
      sendResult({ success: true, result: null });
      entitySubscriptionIds.set(socket, id);
      const entries = [...states].map(([entityId, entity]) => [entityId, compressState(entity)]);
      sendJson(socket, { id, type: 'event', event: { a: Object.fromEntries(entries) } });
    } else {
      sendResult({
        success: false,
        error: { code: 'unknown_command', message: 'Unknown command.' },
      });
    }
  }

  function handleConnection(socket) {
    sendJson(socket, { type: 'auth_required', ha_version: VERSION });
    socket.on('close', () => entitySubscriptionIds.delete(socket));
    socket.on('ping', () => fake.isAnsweringPings && socket.pong());
    socket.once('message', authMessage => {
      if (JSON.parse(authMessage).access_token !== fake.token) {
        sendJson(socket, { type: 'auth_invalid', message: 'Invalid access token or password' });
        socket.close();
        return;
      }
      sendJson(socket, { type: 'auth_ok', ha_version: VERSION });
      socket.on('message', message => handleCommand(socket, JSON.parse(message)));
    });
  }

  const fake = {
    url: '',
    token: generateSecret(),
    serviceCalls: [],
    /** The `error` with which every service call fails. */
    serviceError: undefined,
    /** While true, a call succeeds but changes no state until `applyHeldEffects`. */
    isSlow: false,
    isAnsweringPings: true,
    /** For a unit that remembers a setpoint or fan mode for each mode. */
    attributesByHvacMode: {},
    updateEntity,
    applyHeldEffects: () => heldEffects.splice(0).forEach(applyEffect => applyEffect()),

    /** Starts on the same port as before. */
    async start() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
      port = server.address().port;
      fake.url = `${tls ? 'https' : 'http'}://127.0.0.1:${port}`;
    },
    async stop() {
      webSockets.clients.forEach(socket => socket.terminate());
      await new Promise(resolve => server.close(resolve));
    },
  };

  webSockets.on('connection', handleConnection);
  await fake.start();
  onTestFinished(() => fake.stop());
  return fake;
}
