import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native'
import { FormProvider, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button, FormLayout, Header, Screen, useConfirm } from '../../../ui'

import { SubmitBlockContext } from './useBlockSubmit'

/**
 * A full-screen form with a Save button and the unsaved-changes prompt.
 *
 * @param {object} props
 * @param {object} props.form The result of `useSchemaForm`.
 * @param {(values: object) => Promise<unknown>} props.onSubmit A truthy result closes the screen.
 * @param {boolean} [props.hasUnsavedValues] Prompts even if no field differs from its default.
 * @param {() => void} [props.onDiscard]
 */
export default function FormScreen({
  title,
  form,
  submitLabel,
  onSubmit,
  hasUnsavedValues = false,
  discardMessage,
  onDiscard,
  children,
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { isDirty, isSubmitting, submitCount } = useFormState({ control: form.control })
  const [isSaved, setIsSaved] = useState(false)
  const [isSubmitBlocked, setIsSubmitBlocked] = useState(false)
  // A ref, because the second press of a double tap can precede the next render.
  const isSubmitLockedRef = useRef(false)

  const draftValues = useRoute().params?.draftValues
  const { reset } = form
  useEffect(() => {
    if (draftValues) reset(draftValues, { keepDefaultValues: true })
  }, [draftValues, reset])

  usePreventRemove((isDirty || hasUnsavedValues) && !isSaved, async ({ data }) => {
    // The pending save closes the screen.
    if (isSubmitLockedRef.current) return
    const isConfirmed = await confirm({
      title: t('discardChanges.title'),
      message: discardMessage ?? t('discardChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    onDiscard?.()
    navigation.dispatch(data.action)
  })

  // An effect, because the guard above reads the value of the last render.
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  async function submitValues(values) {
    if (isSubmitLockedRef.current) return
    isSubmitLockedRef.current = true
    if (await onSubmit(values)) {
      Keyboard.dismiss()
      setIsSaved(true)
    } else {
      isSubmitLockedRef.current = false
    }
  }

  return (
    <Screen>
      <Header
        title={title}
        leading={{ icon: 'close', label: t('close'), onPress: () => navigation.goBack() }}
      />
      <FormLayout
        submitCount={submitCount}
        footer={
          <Button
            variant="accent"
            label={submitLabel}
            isLoading={isSubmitting || isSubmitBlocked}
            onPress={() => form.handleSubmit(submitValues)()}
          />
        }
      >
        <FormProvider {...form}>
          <SubmitBlockContext value={setIsSubmitBlocked}>{children}</SubmitBlockContext>
        </FormProvider>
      </FormLayout>
    </Screen>
  )
}
