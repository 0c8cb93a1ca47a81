import { useLayoutEffect } from "react";
import { View } from "react-native";

/** Creates an empty view with `testId` that exposes its latest props while it is mounted. */
export function createRecordingComponent<Props>(testId: string) {
  let mountedProps: Props | null = null;

  function RecordingComponent(props: Props) {
    useLayoutEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return <View testID={testId} />;
  }

  function getProps() {
    if (!mountedProps) throw new Error(`The component with testID "${testId}" is not mounted.`);
    return mountedProps;
  }

  return { Component: RecordingComponent, getProps };
}
