import { useEffect, useState } from 'react';
import { Failure } from '../components/common/Failure.js';
import { Screen } from '../components/common/Screen.js';
import { Sheet } from '../components/common/Sheet.js';
import { Skeleton } from '../components/common/Skeleton.js';
import { useLocale } from '../hooks/useLocale.js';
import { reloadApp } from '../platform/appCache.js';
import { loadStaffDesk } from './loadStaffDesk.js';

let loaded = null;

/** A part of staffDesk.js, which is loaded when one is first shown. Until then a `Frame` stands in for it. */
const deskPart = (name, Frame) =>
  function DeskPart(props) {
    const { t } = useLocale();
    const [desk, setDesk] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      loadStaffDesk().then(
        (module) => setDesk((loaded = module)),
        () => setFailed(true),
      );
    }, []);
    const Part = desk?.parts[name];
    if (Part) return <Part {...props} />;
    return (
      <Frame title={t('account.desk')} onClose={props.onClose}>
        {failed ? <Failure onRetry={reloadApp} /> : <Skeleton />}
      </Frame>
    );
  };

export const LateDesk = deskPart('Desk', Screen);
export const LateEditSheet = deskPart('EditSheet', Sheet);
