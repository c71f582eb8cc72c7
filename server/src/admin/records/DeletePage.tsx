import { type Dependents, isDeletionBlocked } from '../../modules/registration/dependents.js';
import { createTranslator } from '../../translations/createTranslator.js';
import { Banner } from '../ui/Banner.js';
import { LinkButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { PostButton } from '../ui/Form.js';
import { Layout } from '../ui/Layout.js';
import { usePage, useSitePath, useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { translateUi } from '../ui/translations.js';

const translateDeletion = createTranslator({
  en: {
    title: 'Delete “{{name}}”?',
    blockedTitle: '“{{name}}” is in use',
    blockedText: 'It can be deleted once the following no longer depend on it.',
    examples: '{{names}} and {{count, number}} more',
    count: '{{count, number}}',
    blocks: 'Review',
    deleted: 'Deleted with it',
    unlinked: 'Kept, without it',
    back: 'Back',
  },
  ko: {
    title: '‘{{name}}’ 삭제',
    blockedTitle: '‘{{name}}’ 삭제 불가',
    blockedText: '아래 항목에서 사용 중입니다. 먼저 삭제하거나 연결을 바꿔 주세요.',
    examples: '{{names}} 외 {{count, number}}개',
    count: '{{count, number}}',
    blocks: '확인하기',
    deleted: '함께 삭제',
    unlinked: '연결만 해제',
    back: '돌아가기',
  },
});

function DependentsItem({ kind, effect, count, exampleNames }: Dependents) {
  const t = useTranslate(translateDeletion);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  const names = exampleNames.join(', ');
  const omittedCount = count - exampleNames.length;
  return (
    <li>
      <div>
        <strong>
          {tUi(kind)} ({t('count', { count })})
        </strong>
        {names && (
          <small>{omittedCount ? t('examples', { names, count: omittedCount }) : names}</small>
        )}
      </div>
      {effect === 'blocks' ? (
        <LinkButton href={getPath(kind)} label={t(effect)} />
      ) : (
        <Pill tone={effect === 'deleted' ? 'poor' : 'neutral'} label={t(effect)} />
      )}
    </li>
  );
}

interface DeletePageProps {
  name: string;
  warning: string;
  dependents: Dependents[];
  cancelHref: string;
}

export function DeletePage({ name, warning, dependents, cancelHref }: DeletePageProps) {
  const { path } = usePage();
  const t = useTranslate(translateDeletion);
  const tUi = useTranslate(translateUi);
  const isBlocked = isDeletionBlocked(dependents);
  const listedDependents = dependents.filter(
    ({ effect, count }) => count > 0 && (effect === 'blocks') === isBlocked
  );
  return (
    <Layout title={t(isBlocked ? 'blockedTitle' : 'title', { name })} isNarrow>
      <Card>
        <Banner tone="fair">{isBlocked ? t('blockedText') : warning}</Banner>
        {listedDependents.length > 0 && (
          <ul class="item-list">
            {listedDependents.map(item => (
              <DependentsItem {...item} />
            ))}
          </ul>
        )}
        <div class="actions">
          {!isBlocked && (
            <PostButton action={path} label={tUi('delete')} icon="delete" variant="danger" />
          )}
          <LinkButton href={cancelHref} label={isBlocked ? t('back') : tUi('cancel')} />
        </div>
      </Card>
    </Layout>
  );
}
