/** Attributes as Home Assistant's Daikin integration exposes them on a °C instance. */
export function createDaikinEntity(state = 'cool', attributes = {}) {
  return {
    state,
    attributes: {
      hvac_modes: ['fan_only', 'dry', 'cool', 'heat', 'heat_cool', 'off'],
      min_temp: 7,
      max_temp: 35,
      target_temp_step: 1,
      fan_modes: ['Auto', 'Silence', '1', '2', '3', '4', '5'],
      current_temperature: 25,
      temperature: 24,
      fan_mode: 'Auto',
      friendly_name: 'Studio AC',
      supported_features: 393,
      ...attributes,
    },
  };
}

/** A cooling-only unit with two fan speeds and no automatic one. */
export function createBasicEntity(state = 'cool', attributes = {}) {
  return createDaikinEntity(state, {
    hvac_modes: ['off', 'cool', 'fan_only'],
    min_temp: 20,
    max_temp: 28,
    target_temp_step: undefined,
    fan_modes: ['low', 'high'],
    fan_mode: 'low',
    ...attributes,
  });
}

export function createFahrenheitEntity(state = 'cool', attributes = {}) {
  const fahrenheit = { min_temp: 64, max_temp: 86, target_temp_step: undefined, temperature: 75 };
  return createDaikinEntity(state, { ...fahrenheit, ...attributes });
}

export function createSensorEntity(state, deviceClass, unit) {
  return {
    state: String(state),
    attributes: {
      state_class: 'measurement',
      device_class: deviceClass,
      unit_of_measurement: unit,
    },
  };
}

export function createWeatherEntity(temperature, unit = '°C') {
  return { state: 'sunny', attributes: { temperature, temperature_unit: unit, humidity: 61 } };
}
