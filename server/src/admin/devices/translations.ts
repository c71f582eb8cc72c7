import { createTranslator } from '../../translations/createTranslator.js';

export const translateDevices = createTranslator({
  en: {
    space: 'Space',
    hub: 'Hub',
    controller: 'Controller',
    status: 'Status',
    lastSeen: 'Last seen',
    online: 'Online',
    offline: 'Offline',
    fault: 'Fault',
    neverSeen: 'Not seen yet',
    duplicateName: 'This space already has one with this name.',
    spaceHasSensor: 'This space already has a sensor.',
    fixedSpace: 'A sensor stays in its space, because its readings are that space’s history.',
    'missing.spaces': 'Add a space first.',
    'missing.hubs': 'Register a hub first.',
    'missing.controllers': 'Add a controller first.',
  },
  ko: {
    space: '공간',
    hub: '허브',
    controller: '컨트롤러',
    status: '상태',
    lastSeen: '마지막 수신',
    online: '온라인',
    offline: '오프라인',
    fault: '고장',
    neverSeen: '연결 대기',
    duplicateName: '이 공간에 같은 이름이 이미 있습니다.',
    spaceHasSensor: '이 공간에는 이미 센서가 있습니다.',
    fixedSpace: '측정 기록이 공간에 속하므로 센서의 공간은 바꿀 수 없습니다.',
    'missing.spaces': '먼저 공간을 추가해 주세요.',
    'missing.hubs': '먼저 허브를 등록해 주세요.',
    'missing.controllers': '먼저 컨트롤러를 추가해 주세요.',
  },
});

export const DEVICE_KIND_TRANSLATORS = {
  sensor: createTranslator({
    en: {
      list: 'Sensors',
      description: 'A sensor reports one space’s temperature, humidity and air quality.',
      create: 'Add sensor',
      search: 'Search by name, space or ID',
      empty: 'This site has no sensors yet. Add one for each space that you want to monitor.',
      deleteWarning:
        'All of this sensor’s readings are deleted with it, for good. To replace the hardware, keep the sensor and give the new one the same ID.',
    },
    ko: {
      list: '센서',
      description: '공간의 온도, 습도, 공기질을 측정합니다.',
      create: '센서 추가',
      search: '이름, 공간 또는 ID로 검색',
      empty: '등록된 센서가 없습니다. 모니터링할 공간마다 센서를 추가해 보세요.',
      deleteWarning:
        '이 센서의 측정 기록이 모두 함께 삭제되며 되돌릴 수 없습니다. 기기만 교체할 때는 삭제하지 말고 새 기기에 같은 ID를 설정하세요.',
    },
  }),
  controller: createTranslator({
    en: {
      list: 'Controllers',
      description: 'A controller passes commands on to one or more air conditioners.',
      create: 'Add controller',
      search: 'Search by name, space or ID',
      empty: 'This site has no controllers yet. Add one, then add the units that it controls.',
      deleteWarning: 'The controller is deleted, and messages with its ID are rejected.',
    },
    ko: {
      list: '컨트롤러',
      description: '한 대 이상의 에어컨에 제어 명령을 전달합니다.',
      create: '컨트롤러 추가',
      search: '이름, 공간 또는 ID로 검색',
      empty: '등록된 컨트롤러가 없습니다. 컨트롤러를 추가한 뒤 에어컨을 연결해 보세요.',
      deleteWarning: '컨트롤러가 삭제되며 이 ID로 오는 메시지는 거부됩니다.',
    },
  }),
};
