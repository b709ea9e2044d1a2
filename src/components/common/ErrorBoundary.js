import { Component } from "react";
import { t } from "../../locales";
import { reportError } from "../../services/errorLog";
import FullPageMessage from "./FullPageMessage";

/** A screen that fails to draw offers a way on. Her records are never touched by it. */
export default class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportError(error, "draw");
  }

  render() {
    const { onBack, children } = this.props;
    if (!this.state.failed) return children;
    const action = onBack
      ? { label: t("common.back"), onPress: onBack }
      : { label: t("common.retry"), onPress: () => this.setState({ failed: false }) };
    return <FullPageMessage title={t("app.crashed")} text={t("app.recordsSafe")} action={action} />;
  }
}
