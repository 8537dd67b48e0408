  const actions = [{ label: t('common.delete'), kind: 'danger', onPress: confirm }];
  return <ConfirmDialog visible title={title} message={message} actions={actions} onClose={onClose} />;
}
